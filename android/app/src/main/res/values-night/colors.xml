<resources>
    <color name="page">#0e1717</color>
    <color name="accent">#5ed4d4</color>
</resources>
