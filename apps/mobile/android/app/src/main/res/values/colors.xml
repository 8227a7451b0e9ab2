<resources>
    <color name="accent">#FFAE2B</color>
    <color name="icon_background">#0C0B0A</color>
    <color name="window_background">#FFFFFF</color>
</resources>
