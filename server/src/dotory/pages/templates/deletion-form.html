{# The script shows the message whose data-outcome is the API's error code. #}
{% macro render_form(login_label, password_label, confirmation_label, button_label, messages) %}
<form id="deletion-form" method="post">
  <label>{{ login_label }}
    <input name="loginId" autocomplete="username" autocapitalize="none" spellcheck="false" required>
  </label>
  <label>{{ password_label }}
    <input name="password" type="password" autocomplete="current-password" required>
  </label>
  <label>{{ confirmation_label }}
    <input name="confirmation" pattern="\s*DELETE\s*" title="DELETE" autocomplete="off" autocapitalize="characters" required>
  </label>
  <button>{{ button_label }}</button>
</form>
<div role="status">
  {% for outcome, message in messages.items() %}
  <p data-outcome="{{ outcome }}" hidden>{{ message }}</p>
  {% endfor %}
</div>
<script type="module" src="/static/delete-account.js"></script>
{% endmacro %}
