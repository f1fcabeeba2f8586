{# Mail clients need tables and inline styles. There are no images, so nothing is downloaded. #}
<!doctype html>
<html lang="en-GH">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ content.subject }}</title>
  </head>
  <body style="margin: 0; background: #f1f5f9">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
      <tr>
        <td align="center" style="padding: 24px 12px">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 520px; table-layout: fixed; color: #0f172a; font: 16px/24px -apple-system, Roboto, Helvetica, Arial, sans-serif; text-align: left; word-wrap: break-word">
            <tr>
              <td style="padding: 16px 24px; border-radius: 12px 12px 0 0; background: #ffb800; font-size: 20px; font-weight: 900">Dawuro</td>
            </tr>
            <tr>
              <td style="padding: 28px 24px; border-radius: 0 0 12px 12px; background: #ffffff">
                <h1 style="margin: 0; font-size: 24px; line-height: 30px; font-weight: 900">{{ content.heading }}</h1>
                {% if content.code %}
                <p style="margin: 20px 0 0; padding: 16px; border-radius: 8px; background: #fffbeb; font-size: 32px; line-height: 40px; font-weight: 900; letter-spacing: 8px; text-align: center">{{ content.code }}</p>
                {% endif %}
                {% if content.card %}
                <div style="margin-top: 20px; padding: 14px 16px; border: 1px solid #e2e8f0; border-radius: 8px; background: #f8fafc">
                  <div style="font-weight: 700">{{ content.card.title }}</div>
                  <div style="color: #475569; font-size: 14px; line-height: 20px">{{ content.card.caption }}</div>
                </div>
                {% endif %}
                {% if content.quote %}
                <p style="margin: 20px 0 0; padding-left: 14px; border-left: 4px solid #ffb800; white-space: pre-line">{{ content.quote }}</p>
                {% endif %}
                {% for paragraph in content.paragraphs %}
                <p style="margin: 16px 0 0; color: #475569">{{ paragraph }}</p>
                {% endfor %}
                {% if content.link %}
                <a href="{{ content.link.url }}" style="display: block; margin-top: 24px; padding: 16px; border-radius: 4px; background: #0f172a; color: #ffffff; font-weight: 700; text-align: center; text-decoration: none">{{ content.link.label }}</a>
                {% endif %}
              </td>
            </tr>
            <tr>
              <td style="padding: 16px 24px; color: #475569; font-size: 13px; line-height: 18px">
                Dawuro is independent. It is not linked to any government body and cannot promise that anyone will act.
                {% if content.unsubscribe_url %}
                <p style="margin: 12px 0 0"><a href="{{ content.unsubscribe_url }}" style="color: #475569">Unsubscribe from email alerts</a></p>
                {% endif %}
              </td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
