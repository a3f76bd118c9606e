{% set other_language = "en" if language == "ar" else "ar" -%}
<!doctype html>
<html lang="{{ language }}" dir="{{ 'rtl' if language == 'ar' else 'ltr' }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#fffbf7" />
    <title>{{ texts.title }} · {{ texts.brand }}</title>
    <link rel="icon" href="static/van.svg" />
    <link rel="stylesheet" href="static/page.css" />
    <script src="static/page.js" defer></script>
  </head>
  <body>
    <header>
      <span class="brand">{{ texts.brand }}</span>
      <a class="language" href="?lang={{ other_language }}" lang="{{ other_language }}">
        {{ texts.other_language }}
      </a>
    </header>
    <p id="offline" class="notice" role="status" hidden>{{ texts.offline }}</p>
    <main aria-live="polite">{% block content %}{% endblock %}</main>
  </body>
</html>
