<resources>
    <!-- The page colour of src/theme, so that the first screen replaces the launch screen without a flash. -->
    <color name="page_background">#101819</color>
    <color name="accent">#6CC5D3</color>
</resources>
