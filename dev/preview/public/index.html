<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>OnMinute</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/app.css" />
    <link rel="stylesheet" href="/panel.css" />
  </head>
  <body>
    <template id="desktop-layout">
      <main class="desktop">
        <iframe
          id="phone"
          title="OnMinute"
          src="/?framed"
          allow="autoplay"
        ></iframe>
        <aside id="panel"></aside>
      </main>
    </template>
    <template id="phone-layout">
      <div id="app"></div>
      <script src="/app.js"></script>
    </template>
    <script>
      const isPhoneSized =
        window.frameElement || innerWidth < 760 || innerHeight < 500;
      const template = document.getElementById(
        isPhoneSized ? 'phone-layout' : 'desktop-layout',
      );
      document.body.append(document.importNode(template.content, true));
    </script>
  </body>
</html>
