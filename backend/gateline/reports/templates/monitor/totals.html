<section class="card totals" aria-labelledby="totals-heading">
  <h2 id="totals-heading">Checked in</h2>
  <p class="checked-in">
    <strong class="number">{{ summary.used_ticket_count | number }}</strong> of {{ summary.ticket_count | number }}
  </p>
  {{ macros.progress_bar(summary.used_ticket_count, summary.ticket_count) }}
  <p class="muted">
    {{ summary.used_ticket_count | percentage(summary.ticket_count) | int }}% of tickets used ·
    {{ (summary.ticket_count - summary.used_ticket_count) | number }} not used
  </p>
  <dl class="counts">
    {{ macros.count_term("Admissions", summary.admission_count) }}
    {{ macros.count_term("Conflicts", summary.conflict_count, "danger") }}
    {{ macros.count_term("Bypasses", summary.bypass_count, "bypass") }}
    {{ macros.count_term("Void, admitted", summary.admitted_void_ticket_count, "warning") }}
  </dl>
</section>
