<resources>
    <color name="accent">#0071EB</color>
    <color name="charcoal">#1C1C1E</color>
    <color name="window_background">#F2F2F7</color>
</resources>
