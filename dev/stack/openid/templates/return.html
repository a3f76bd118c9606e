<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1" />
<title>Returning to Humula</title>
<a>Return to Humula</a>
<script>
  const appUrl = `humula://sign-in${location.search}`;
  document.querySelector('a').href = appUrl;
  if (window.opener) {
    window.opener.postMessage(appUrl, '*');
  } else {
    location.replace(appUrl);
  }
</script>
