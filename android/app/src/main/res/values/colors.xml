<resources>
    <color name="page">#ffffff</color>
    <color name="accent">#0f5b5b</color>
    <color name="fill">#1db3b3</color>
</resources>
