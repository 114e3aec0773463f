<resources>
    <color name="page">#000000</color>
    <color name="accent">#5B9BFF</color>
</resources>
