<resources>
    <color name="navy">#1A2540</color>
    <color name="brand">#0169B2</color>
</resources>
