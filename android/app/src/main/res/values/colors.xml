<resources>
    <!-- The page colour of src/theme, so that the first screen replaces the launch screen without a flash. -->
    <color name="page_background">#FAF7F0</color>
    <color name="accent">#1B6B7B</color>
</resources>
