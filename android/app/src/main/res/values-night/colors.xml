<resources>
    <color name="accent">#7FD3AE</color>
</resources>
