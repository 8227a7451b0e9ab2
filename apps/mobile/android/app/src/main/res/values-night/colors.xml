<resources>
    <color name="window_background">#0C0B0A</color>
</resources>
