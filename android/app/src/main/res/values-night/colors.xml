<resources>
    <color name="accent">#22D3EE</color>
    <color name="ground">#000000</color>
    <color name="tile">#22D3EE</color>
</resources>
