<resources>
    <color name="window_background">@color/charcoal</color>
</resources>
