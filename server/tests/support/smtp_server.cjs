// Usage: node smtp_server.cjs SECURITY KEY_PATH CERTIFICATE_PATH
// Prints its port, then one line of JSON for each message that it accepts.
const { readFileSync } = require('node:fs');
const { text } = require('node:stream/consumers');
const { SMTPServer } = require('smtp-server');

const [security, keyPath, certificatePath] = process.argv.slice(2);

const server = new SMTPServer({
  secure: security === 'tls',
  disabledCommands: security === 'none' ? ['STARTTLS'] : [],
  allowInsecureAuth: true,
  key: readFileSync(keyPath),
  cert: readFileSync(certificatePath),
  onAuth({ username, password }, session, callback) {
    const isValid = username === 'kitted' && password === 'smtp-password';
    callback(isValid ? null : new Error('Invalid login'), { user: username });
  },
  async onData(stream, session, callback) {
    const recipients = session.envelope.rcptTo.map((recipient) => recipient.address);
    console.log(JSON.stringify({ recipients, isSecure: session.secure, data: await text(stream) }));
    callback();
  },
});

// A client that rejects the certificate resets the connection.
server.on('error', () => {});
server.listen(0, '127.0.0.1', () => console.log(server.server.address().port));
