<resources>
    <color name="page">#F8F9FA</color>
    <color name="accent">#007575</color>
</resources>
