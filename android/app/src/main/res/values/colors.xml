<resources>
    <color name="brand">#14523F</color>
    <color name="accent">#14523F</color>
</resources>
