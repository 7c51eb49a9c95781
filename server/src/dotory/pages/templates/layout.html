{% set is_korean = language == "ko" -%}
{% set app_name = "도토리" if is_korean else "Dotory" -%}
<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · {{ app_name }}</title>
    <link rel="icon" href="/static/acorn.svg">
    <link rel="stylesheet" href="/static/pages.css">
  </head>
  <body>
    <header>
      <div class="column">
        <div class="top-bar">
          <span class="brand"><img src="/static/acorn.svg" alt="">{{ app_name }}</span>
          {% if is_korean %}
          <a href="?lang=en" lang="en">English</a>
          {% else %}
          <a href="?lang=ko" lang="ko">한국어</a>
          {% endif %}
        </div>
        <h1>{{ self.title() }}</h1>
        <p>{% block summary %}{% endblock %}</p>
      </div>
    </header>
    <main class="column">{% block content %}{% endblock %}</main>
    <footer class="column">
      <nav>
        <a href="/privacy?lang={{ language }}">{{ "개인정보 처리방침" if is_korean else "Privacy policy" }}</a>
        <a href="/account-deletion?lang={{ language }}">{{ "계정 삭제" if is_korean else "Delete your account" }}</a>
      </nav>
      <p>{{ operator_name }} · <a href="mailto:{{ operator_email }}">{{ operator_email }}</a></p>
    </footer>
  </body>
</html>
