<div class="columns">
  <section class="card" aria-labelledby="types-heading">
    <h2 id="types-heading">Checked in by ticket type</h2>
    <ul class="shares">
      {% for ticket_type in summary.ticket_types %}
      <li>
        <p>
          <strong><bdi>{{ ticket_type.name }}</bdi></strong>
          <span class="number muted"><strong>{{ ticket_type.used_ticket_count | number }}</strong> of {{ ticket_type.ticket_count | number }}</span>
        </p>
        {{ macros.progress_bar(ticket_type.used_ticket_count, ticket_type.ticket_count, fill=ticket_type.colour) }}
      </li>
      {% else %}
      <li class="empty">No tickets yet. Import or issue some to see them here.</li>
      {% endfor %}
    </ul>
  </section>
  <section class="card" aria-labelledby="gates-heading">
    <h2 id="gates-heading">Admissions by gate</h2>
    <ul class="shares">
      {% for gate in summary.gates %}
      <li>
        <p>
          <strong><bdi>{{ gate.name }}</bdi></strong>
          <span class="number muted"><strong>{{ gate.admission_count | number }}</strong> in · {{ gate.refusal_count | number }} refused</span>
        </p>
        {{ macros.progress_bar(gate.admission_count, summary.admission_count, class_name="gate") }}
      </li>
      {% else %}
      <li class="empty">No gates yet. Devices need one before they can scan.</li>
      {% endfor %}
    </ul>
  </section>
</div>
