{% extends "sharing/layout.html" %}
{% block content %}
  <section class="hero" data-live>
    <span class="chip live">{{ texts.live }}</span>
    <img class="vehicle" src="static/{{ vehicle_code }}.svg" alt="" />
    <h1>{{ steps[step_index] }}</h1>
    {% if estimate %}
      <p class="estimate"><b>{{ estimate.minute_count }}</b> {{ estimate.unit }}</p>
      <p class="secondary">{{ texts[estimate.destination] }}</p>
    {% endif %}
  </section>

  {% if is_delayed %}<p class="notice">{{ texts.delayed }}</p>{% endif %}

  {% if driver %}
    <section class="card driver">
      <div>
        <h2><bdi>{{ driver.full_name }}</bdi></h2>
        <p class="secondary">{{ vehicle_name }} · <bdi>{{ driver.vehicle_model }}</bdi></p>
        {% if driver.verified %}<span class="chip">✓ {{ texts.verified }}</span>{% endif %}
      </div>
      <div class="plate" role="img" aria-label="{{ texts.plate }} {{ driver.plate }}" dir="ltr">
        {% if driver.plate_parts %}
          <span>{{ driver.plate_parts.arabic_digits }}</span>
          <span>{{ driver.plate_parts.arabic_letters }}</span>
          <span>{{ driver.plate_parts.latin_digits }}</span>
          <span>{{ driver.plate_parts.latin_letters }}</span>
        {% else %}
          <span>{{ driver.plate }}</span>
        {% endif %}
      </div>
    </section>
  {% endif %}

  <ol class="card steps">
    {% for title in steps %}
      {% if loop.index0 == step_index %}
        <li aria-current="step">{{ title }}</li>
      {% else %}
        <li class="{{ 'done' if loop.index0 < step_index }}">{{ title }}</li>
      {% endif %}
    {% endfor %}
  </ol>

  <p class="secondary footer">{{ texts.footer }}</p>
{% endblock %}
