<resources>
    <color name="brand">#0077C8</color>
</resources>
