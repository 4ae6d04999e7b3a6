{% extends "sheet.html" %}

{% block title %}Device codes{% endblock %}

{% block introduction %}
Print this page and hand one card to each phone. Keep the cards private: whoever pairs with a code
receives the ticket list.
{% endblock %}

{% block card %}
<div class="content">
  <img class="qr-code" src="{{ card.pairing_link | qr_code }}" alt="Pairing QR code">
  <dl>
    <dt>Device code</dt>
    <dd class="device-code"><span>{{ card.code[:4] }}</span><span>{{ card.code[4:] }}</span></dd>
    <dt>Gate</dt>
    <dd dir="auto">{{ card.gate_name or "Set by the supervisor" }}</dd>
    <dt>Server</dt>
    <dd class="detail">{{ server_url }}</dd>
  </dl>
</div>
<footer>
  <p>Open Gateline and tap <strong>Scan pairing code</strong>, or type the code.</p>
  <p>For the organizer: <span class="identifier">{{ card.device_id }}</span></p>
</footer>
{% endblock %}
