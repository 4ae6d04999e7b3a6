{# SVG attributes size the bar, because the content security policy forbids inline styles. #}
{% macro progress_bar(count, total, fill="url(#progress-gradient)", class_name="") %}
<svg class="progress" aria-hidden="true">
  <rect class="{{ class_name }}" width="{{ count | percentage(total) }}%" height="100%" rx="3" fill="{{ fill }}"/>
</svg>
{% endmacro %}

{% macro count_term(label, count, tone="") %}
<div>
  <dt>{{ label }}</dt>
  <dd class="number {{ tone if count }}">{{ count | number }}</dd>
</div>
{% endmacro %}

{% macro scan_item(scan, tone, icon_path) %}
<li>
  <svg class="icon {{ tone }}" viewBox="0 0 20 20" aria-hidden="true"><path d="{{ icon_path }}"/></svg>
  <div>
    <time>{{ scan.scanned_at | short_time }}</time>
    <strong><bdi>{{ scan.holder_name or ("Ticket without a name" if scan.ticket_type_name else "Unknown ticket") }}</bdi></strong>
    <p class="muted">
      …<bdi>{{ scan.code_suffix }}</bdi>
      {% if scan.ticket_type_name %}· <bdi>{{ scan.ticket_type_name }}</bdi>{% endif %}
      · <bdi>{{ scan.device_label }}</bdi>
    </p>
    <p class="note">{{ caller() }}</p>
  </div>
</li>
{% endmacro %}
