{% extends "pages/layout.html" %}

{% block title %}Check your email{% endblock %}
{% block description %}If <strong>{{ email }}</strong> has a Hayloft account, a reset link is on its way.{% endblock %}

{% block content %}
  {% if get_oauth_parameters() %}
    <a class="button" href="{{ url_for('sign_in.show_sign_in_form', **get_oauth_parameters()) }}">Back to sign in</a>
  {% endif %}
  <a class="link" href="{{ url_for('password_reset.show_reset_request_form', **get_oauth_parameters()) }}">Use a different email</a>
  <p class="footnote">The link works for one hour. If it doesn’t arrive, look in your spam folder.</p>
{% endblock %}
