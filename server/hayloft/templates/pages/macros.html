{% macro render_field(field, has_focus) %}
  {% set message = field.errors[0] if field.errors else field.description %}
  <div class="{{ 'field-invalid' if field.errors }}">
    <div class="field-box">
      <label>
        <span class="field-label">{{ field.label.text }}</span>
        {{- field(
          autofocus=has_focus,
          maxlength=false,
          aria_invalid="true" if field.errors else false,
          aria_describedby=field.id ~ "-message" if message else false,
        ) -}}
      </label>
      {% if field.type == "PasswordField" %}
        <button class="password-toggle" type="button" aria-controls="{{ field.id }}" hidden>Show</button>
      {% endif %}
    </div>
    {% if message %}
      <p class="field-message" id="{{ field.id }}-message">{{ message }}</p>
    {% endif %}
  </div>
{% endmacro %}

{# Focus moves to the first invalid field, so that a screen reader announces its message. #}
{% macro render_form(form, submit_label) %}
  {% set fields = form | rejectattr("type", "eq", "CSRFTokenField") | list %}
  {% set first_invalid_field = fields | selectattr("errors") | first %}
  <form method="post" novalidate>
    {{ form.hidden_tag() }}
    {% if "csrf_token" in form.errors %}
      <p class="banner" role="alert">This page was open for a while, or cookies are turned off. Please try again.</p>
    {% endif %}
    {{ caller() if caller }}
    {% for field in fields %}
      {{ render_field(field, has_focus=field is sameas first_invalid_field) }}
    {% endfor %}
    <button class="button" type="submit">{{ submit_label }}</button>
  </form>
{% endmacro %}
