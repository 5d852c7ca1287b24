<!doctype html>
<title>Signed in</title>
<script>
  new BroadcastChannel('sign-in').postMessage(location.href);
  close();
</script>
<p>You can close this window.</p>
