{% set devices = summary.labelled_devices %}
{% set unused_code_count = summary.devices | length - devices | length %}
{% set low_battery_pct = 20 %}
<section class="card" aria-labelledby="devices-heading">
  <div class="card-header">
    <h2 id="devices-heading">Devices</h2>
    {% if devices %}
    <p class="muted">
      <strong>{{ devices | selectattr("online") | list | length }}</strong>
      of {{ devices | selectattr("state", "eq", "paired") | list | length }} online
      {% if unused_code_count %}· {{ unused_code_count }} unused {{ "code" if unused_code_count == 1 else "codes" }}{% endif +%}
    </p>
    {% endif %}
  </div>
  {% if devices %}
  <table>
    <thead>
      <tr>
        <th scope="col">Device</th>
        <th scope="col">Status</th>
        <th scope="col">Gate</th>
        <th scope="col" class="number">Admitted</th>
        <th scope="col" class="number">Waiting</th>
        <th scope="col" class="number">Battery</th>
        <th scope="col" class="number">Last seen</th>
        <th scope="col" class="number">Version</th>
      </tr>
    </thead>
    <tbody>
      {% for device in devices %}
      {% set tone = "success" if device.online else "danger" if device.state == "paired" else "offline" %}
      {% set is_battery_low = device.battery_pct is not none and device.battery_pct <= low_battery_pct %}
      <tr>
        <th scope="row"><bdi>{{ device.label }}</bdi></th>
        <td><span class="badge {{ tone }}">{{ device | device_state }}</span></td>
        <td data-label="Gate"><bdi>{{ device.gate_name or "No gate" }}</bdi></td>
        <td data-label="Admitted" class="number">{{ device.admission_count | number }}</td>
        <td data-label="Waiting" class="number {{ 'warning' if device.pending_count }}">{{ device.pending_count | number }}</td>
        <td data-label="Battery" class="number {{ 'danger' if is_battery_low }}">{{ "Low · " if is_battery_low }}{{ device.battery_pct | battery }}</td>
        <td data-label="Last seen" class="number">{{ device.last_heartbeat_at | short_time }}</td>
        <td data-label="Version" class="number">{{ device.app_version or "–" }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
  {% else %}
  <p class="empty">No device has paired yet. Enter a device code in the Gateline app.</p>
  {% endif %}
</section>
