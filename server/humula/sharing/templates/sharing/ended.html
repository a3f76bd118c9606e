{% extends "sharing/layout.html" %}
{% block content %}
  <section class="hero ended {{ reason }}">
    <img class="vehicle" src="static/{{ vehicle_code | default('van') }}.svg" alt="" />
    <h1>{{ texts[reason] }}</h1>
    <p class="secondary">{{ texts.unknown_detail if reason == "unknown" else texts.ended_detail }}</p>
  </section>
{% endblock %}
