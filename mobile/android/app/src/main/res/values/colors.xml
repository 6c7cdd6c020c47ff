<resources>
    <color name="accent">#4650CF</color>
    <color name="mark_background">#060918</color>
    <color name="mark_lavender">#A9B0FF</color>
    <color name="mark_mint">#5EE6C8</color>
</resources>
