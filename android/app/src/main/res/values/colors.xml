<resources>
    <color name="brand">#0068C9</color>
    <color name="accent">@color/brand</color>
    <color name="window_background">#C2EBF2</color>
</resources>
