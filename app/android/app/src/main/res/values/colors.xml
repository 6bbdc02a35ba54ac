<resources>
    <color name="brand">#274DD3</color>
    <color name="page">#F5F5F5</color>
</resources>
