<!-- As in theme/colors.ts. -->
<resources>
    <color name="navy">#0B2545</color>
    <color name="background">#F3F5F8</color>
    <color name="card">#FFFFFF</color>
    <color name="action">#0B5CAD</color>
</resources>
