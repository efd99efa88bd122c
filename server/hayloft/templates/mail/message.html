{#- Styles are inline and the layout is tables, because many mail clients support nothing else. -#}
{%- set accent_class, accent_color = ("error", "#AE2E1A") if content.is_urgent else ("primary", "#1C6763") -%}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{{ content.subject }}</title>
    <style>
      @font-face { font-family: Nunito; font-weight: 200 1000; src: url("{{ build_public_url('static', filename='fonts/nunito-latin.woff2') }}") format("woff2"); }
      @media (prefers-color-scheme: dark) {
        .background { background-color: #1F2A2C !important; }
        .surface { background-color: #2D393B !important; color: #EFE4D6 !important; }
        .section { background-color: #253234 !important; }
        .caution { background-color: #433720 !important; color: #EBC27E !important; }
        .secondary-text { color: #ADBBBC !important; }
        .primary-text { color: #7FC7C3 !important; }
        .error-text { color: #FF9B8C !important; }
        .primary-edge { border-color: #7FC7C3 !important; }
        .error-edge { border-color: #FF9B8C !important; }
        .primary-button { background-color: #7FC7C3 !important; color: #0F2E2B !important; }
        .error-button { background-color: #FF9B8C !important; color: #1F2A2C !important; }
      }
    </style>
  </head>
  <body class="background" style="margin: 0; padding: 16px 12px; background-color: #EFE9DD;">
    <div style="display: none;">{{ content.introduction }}</div>
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 520px; table-layout: fixed; font-family: Nunito, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif; font-size: 16px; line-height: 1.5; overflow-wrap: break-word;">
      <tr>
        <td class="surface" style="border-radius: 16px 16px 0 0; background-color: #FFFDF8;">
          <img src="{{ build_public_url('static', filename='mail-banner.png') }}" alt="" width="520" style="display: block; width: 100%; border-radius: 16px 16px 0 0;">
        </td>
      </tr>
      <tr>
        <td class="surface" style="padding: 16px 24px 24px; border-radius: 0 0 16px 16px; background-color: #FFFDF8; color: #1F2A2C;">
          <p class="primary-text" style="margin: 0; color: #1C6763; font-weight: 800;">Hayloft</p>
          <h1 class="{{ 'error-text' if content.is_urgent }}" style="margin: 0 0 8px; font-size: 26px; font-weight: 800; line-height: 1.2; color: {{ accent_color if content.is_urgent else 'inherit' }};">{{ content.heading }}</h1>
          <p style="margin: 0 0 20px;">{{ content.introduction }}</p>
          {% if content.caution %}
            <p class="caution" style="margin: 0 0 4px; padding: 12px 16px; border-left: 4px solid; background-color: #FAEBCB; color: #77500C; font-weight: 700;">{{ content.caution }}</p>
          {% endif %}
          {% if content.code or content.details %}
            <div class="section {{ accent_class }}-edge" style="margin: 0 0 20px; padding: 2px 16px 14px; border-left: 4px solid {{ accent_color }}; background-color: #F5F0E6;">
              {% if content.code %}
                <p class="secondary-text" style="margin: 12px 0 0; color: #526062; font-size: 13px;">Invite code</p>
                <p style="margin: 0; font-size: 26px; font-weight: 800; letter-spacing: 2px;">{{ content.code }}</p>
              {% endif %}
              {% for detail in content.details %}
                <p class="secondary-text" style="margin: 12px 0 0; color: #526062; font-size: 13px;">{{ detail.label }}</p>
                <p style="margin: 0; font-weight: 700; white-space: pre-line;">{{ detail.value }}</p>
                {% if detail.phone %}
                  <a class="{{ accent_class }}-text" href="tel:{{ detail.phone | replace(' ', '') }}" style="display: block; color: {{ accent_color }}; font-size: 18px; font-weight: 800;">{{ detail.phone }}</a>
                {% endif %}
              {% endfor %}
            </div>
          {% endif %}
          {% if content.action %}
            <a class="{{ accent_class }}-button" href="{{ content.action.url }}" style="display: block; margin: 0 0 20px; padding: 14px 16px; border-radius: 10px; background-color: {{ accent_color }}; color: #FFFFFF; font-weight: 700; text-align: center; text-decoration: none;">{{ content.action.label }}</a>
          {% endif %}
          <p class="secondary-text" style="margin: 0; color: #526062; font-size: 14px;">{{ content.note }}</p>
        </td>
      </tr>
      {% if content.footer %}
        <tr>
          <td class="secondary-text" style="padding: 16px 24px; color: #526062; font-size: 13px; text-align: center;">{{ content.footer }}</td>
        </tr>
      {% endif %}
    </table>
  </body>
</html>
