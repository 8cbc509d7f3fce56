<resources>
    <color name="brand">#6DB9F2</color>
</resources>
