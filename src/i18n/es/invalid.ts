export default {
  form: 'Revisa los campos marcados arriba.',
  link: 'Este enlace no es válido',
  team: 'Elige a los cuatro nadadores o deja el carril vacío.',
  required: 'No puede quedar vacío.',
  tooLong: 'Demasiado largo: el límite es de %{limit} caracteres.',
  wholeNumber: 'Escribe un número entero de %{min} a %{max}.',
  hexColour: 'Escribe un color hexadecimal, como #1E90FF.',
  groupNameTaken: 'Ya hay otro grupo con este nombre.',
};
