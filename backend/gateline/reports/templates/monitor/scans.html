{% set bypass_reasons = {
  "lost_or_damaged_code": "Lost or damaged code",
  "type_mismatch_approved": "Type mismatch approved",
  "duplicate_approved": "Duplicate approved",
  "not_in_list": "Not in list",
  "other": "Other",
} %}
<div class="columns">
  <section class="card" aria-labelledby="conflicts-heading">
    <h2 id="conflicts-heading">Recent conflicts</h2>
    <ul class="scans">
      {% for scan in conflicts %}
      {% call macros.scan_item(scan, "danger", "M5 5l10 10M15 5L5 15") %}
        First admitted at {{ scan.first_scan_at | short_time }}
        {% if scan.first_scan_device_label %}by <bdi>{{ scan.first_scan_device_label }}</bdi>{% endif %}
      {% endcall %}
      {% else %}
      <li><div class="empty">No conflicts. One appears here when two devices admit the same ticket.</div></li>
      {% endfor %}
    </ul>
  </section>
  <section class="card" aria-labelledby="bypasses-heading">
    <h2 id="bypasses-heading">Recent bypasses</h2>
    <ul class="scans">
      {% for scan in bypasses %}
      {% call macros.scan_item(scan, "bypass", "M10 1.5l7.5 2.7c0 7-2.5 11.5-7.5 14.3C5 15.7 2.5 11.2 2.5 4.2zM7 9.8l2.2 2.2L13 7.5") %}
        {{ bypass_reasons[scan.bypass_reason] }}{% if scan.bypass_note %}: <bdi>{{ scan.bypass_note }}</bdi>{% endif %}
      {% endcall %}
      {% else %}
      <li><div class="empty">No bypasses. One appears here when a supervisor overrides a result.</div></li>
      {% endfor %}
    </ul>
  </section>
</div>
