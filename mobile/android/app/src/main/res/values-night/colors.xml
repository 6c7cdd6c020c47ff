<resources>
    <color name="accent">#A9B0FF</color>
</resources>
