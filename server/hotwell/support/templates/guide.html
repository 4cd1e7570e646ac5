<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ guide.title[language] }}</title>
  <style>
    :root { color-scheme: light dark; --page: #F4F2ED; --card: #FFF; --line: #D8D4CB; --text: #14181C; --fill: #F8C8A2; --edge: #93400F; --alert: #FAE3E0; }
    @media (prefers-color-scheme: dark) {
      :root { --page: #0F1317; --card: #1A2026; --line: #333C45; --text: #F7F8F9; --fill: #9A4217; --edge: #FFB585; --alert: #3A1D1B; }
    }
    html { font: -apple-system-body; }
    body { max-width: 40rem; margin: 0 auto; padding: 0 0 3rem; background: var(--page); color: var(--text); font: 1rem/1.55 -apple-system, Roboto, Helvetica, sans-serif; }
    header, section { margin-bottom: 10px; padding: 18px; border-radius: 22px; background: var(--card); }
    header { padding-top: 36px; background: var(--fill); }
    section:first-of-type { background: var(--alert); }
    h1 { margin: 0; font-size: 2rem; font-weight: 800; line-height: 1.15; letter-spacing: -0.02em; }
    h2 { margin: 0; font-size: 1.25rem; font-weight: 800; }
    h2 span { margin-right: 0.5em; color: var(--edge); }
    p { margin: 10px 0 0; }
    section p + p { padding-top: 10px; border-top: 1px solid var(--line); }
  </style>
</head>
<body>
  <header>
    <h1>{{ guide.title[language] }}</h1>
    <p>{{ guide.introduction[language] }}</p>
  </header>
  <main>
    {% for section in guide.sections %}
    <section>
      <h2><span>{{ loop.index }}</span>{{ section.title[language] }}</h2>
      {% for paragraph in section.paragraphs %}
      <p>{{ paragraph[language] }}</p>
      {% endfor %}
    </section>
    {% endfor %}
  </main>
</body>
</html>
