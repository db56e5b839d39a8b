export const PDF_ENDPOINT = '/__pdf';
