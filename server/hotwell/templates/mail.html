<!doctype html>
<html lang="{{ content.language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ content.subject }}</title>
</head>
<body style="margin:0;padding:24px 16px;background:#F4F2ED;color:#14181C;font:16px/1.5 Archivo,Helvetica,Arial,sans-serif">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px">
    <tr>
      <td style="padding:24px 28px;background:#F8C8A2;border-bottom:2px solid #93400F;border-radius:22px 22px 0 0;font-size:28px;font-weight:800">Hotwell</td>
    </tr>
    <tr>
      <td style="padding:28px;background:#FFFFFF;border-radius:0 0 22px 22px">
        <h1 style="margin:0 0 16px;font-size:20px;line-height:1.3">{{ content.subject }}</h1>
        {% for paragraph in content.paragraphs %}
        <p style="margin:0 0 16px">{{ paragraph }}</p>
        {% endfor %}
        {% if content.code %}
        <p style="margin:0 0 16px;padding:16px;background:#E9E6DF;border-radius:15px;text-align:center;font:22px Menlo,Consolas,monospace;letter-spacing:1px">{{ content.code }}</p>
        {% endif %}
        {% if content.link %}
        <a href="{{ content.link.url }}" style="display:block;margin:0 0 16px;padding:16px;background:#14181C;border-radius:20px;color:#FFFFFF;font-weight:700;text-align:center;text-decoration:none">{{ content.link.label }}</a>
        {% endif %}
        <p style="margin:0;color:#565F67;font-size:14px">{{ content.footer }}</p>
      </td>
    </tr>
  </table>
</body>
</html>
