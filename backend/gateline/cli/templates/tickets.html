{% extends "sheet.html" %}

{% block title %}Tickets{% endblock %}

{% block introduction %}
Print this page and cut the tickets apart. Each one admits one person, once.
{% endblock %}

{% block card %}
<div class="content">
  <img class="qr-code" src="{{ card.code | qr_code }}" alt="Ticket QR code">
  <dl>
    {% if card.holder_name %}
    <dt>Holder</dt>
    <dd class="holder-name" dir="auto">{{ card.holder_name }}</dd>
    {% endif %}
    <dt>Ticket type</dt>
    <dd><span class="chip"><i style="background: {{ card.ticket_type.colour }}"></i>{{ card.ticket_type.name }}</span></dd>
  </dl>
</div>
<footer>
  <p>Admits one. Show this code at the gate.</p>
  <p class="identifier">{{ card.code }}</p>
</footer>
{% endblock %}
