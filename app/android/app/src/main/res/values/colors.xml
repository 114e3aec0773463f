<resources>
    <color name="page">#F2F2F6</color>
    <color name="accent">#1D63E0</color>
    <color name="icon_background">#1D63E0</color>
</resources>
