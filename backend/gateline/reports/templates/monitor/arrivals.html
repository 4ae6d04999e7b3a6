<section class="card arrivals" aria-labelledby="arrivals-heading">
  <div class="card-header">
    <h2 id="arrivals-heading">Arrivals</h2>
    {% if chart %}
    <p class="muted" id="arrivals-description">
      Peak <strong>{{ chart.peak.admission_count | number }}</strong> at {{ chart.peak.starts_at | short_time }}
      · one bar is {{ chart.interval | duration }}
    </p>
    {% endif %}
  </div>
  {% if chart %}
  {% set slot_width = 100 / chart.slot_count %}
  <div class="plot">
    <svg role="img" aria-labelledby="arrivals-heading arrivals-description">
      <linearGradient id="bar-gradient" x2="0" y2="100%" gradientUnits="userSpaceOnUse">
        <stop class="gradient-start" offset="0.1"/><stop class="gradient-end" offset="1"/>
      </linearGradient>
      {% for fraction in (0, 0.5, 1) %}
      {% set y = 100 - 100 * fraction %}
      <line x2="100%" y1="{{ y }}%" y2="{{ y }}%"/>
      <text x="-8" y="{{ y }}%" dy="4" text-anchor="end">{{ (chart.axis_maximum * fraction) | int | number }}</text>
      {% endfor %}
      {% for bar in chart.bars %}
      {% set height = bar.admission_count | percentage(chart.axis_maximum) %}
      <rect x="{{ (loop.index0 + 0.12) * slot_width }}%" y="{{ 100 - height }}%" width="{{ 0.76 * slot_width }}%" height="{{ height }}%" rx="3">
        <title>{{ bar.starts_at | short_time }}: {{ bar.admission_count | number }}</title>
      </rect>
      {% if loop.index0 in chart.label_indexes %}
      {% set x = (loop.index0 + 0.5) * slot_width %}
      {% set date, _, time = (bar.starts_at | short_time).rpartition(" ") %}
      <text class="{{ 'minor' if chart.label_indexes.index(loop.index0) is odd }}" y="100%" text-anchor="middle">
        <tspan x="{{ x }}%" dy="20">{{ time }}</tspan><tspan x="{{ x }}%" dy="13">{{ date }}</tspan>
      </text>
      {% endif %}
      {% endfor %}
    </svg>
  </div>
  {% else %}
  <p class="empty">No arrivals yet. The chart starts with the event’s first admission.</p>
  {% endif %}
</section>
