<resources>
    <color name="page_background">#F6F4EF</color>
    <color name="panel_background">#0C0E10</color>
    <color name="primary_action">#D93318</color>
</resources>
