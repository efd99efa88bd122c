{% extends "pages/layout.html" %}

{% block title %}You’re invited{% endblock %}
{% block description %}Join the household to see its rabbits’ logs, reminders and vet records.{% endblock %}

{% block content %}
  <div class="invite">
    <p class="invite-label">Invite code</p>
    <p class="invite-code">{{ code[:4] }}-{{ code[4:] }}</p>
  </div>
  <a class="button" href="{{ app_url }}">Open in Hayloft</a>
  <p class="footnote">Not on your phone? Open Hayloft there, sign in and enter this code to join. It works once, for 7 days.</p>
{% endblock %}
