<resources>
    <color name="accent">#05657A</color>
    <color name="ground">#E9F1F4</color>
    <color name="tile">#22D3EE</color>
</resources>
