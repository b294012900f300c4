<resources>
    <!-- The page colour of src/theme, so that the first screen replaces the launch screen without a flash. -->
    <color name="page_background">#0F1719</color>
    <color name="accent">#78CBD9</color>
</resources>
