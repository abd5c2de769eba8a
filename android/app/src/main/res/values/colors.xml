<resources>
    <color name="accent">#2FD0B5</color>
    <color name="deep_accent">#0A6B5C</color>
</resources>
