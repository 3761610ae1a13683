export const help = `Usage: physio-practice [command]

Commands
  start                       Run the server and the browser app (the default)
  demo                        The same, on made-up data that is thrown away afterwards
  backup                      Back up the database and media, also while the server runs
  restore FOLDER [--replace]  Put a backup in place; stop the server first
  reset-password EMAIL        Print a code with which that person can choose a new password
  --help, --version

Settings, from the environment
  PORT, HOST                  Where to listen (3000, 127.0.0.1)
  DATA_DIR                    Database, media and secret (./data)
  BACKUP_DIR                  Backups (DATA_DIR/backups)
  CACHE_DIR                   Drawn exercise demos (DATA_DIR/cache)
  TLS_CERT, TLS_KEY           PEM files, to serve HTTPS directly
  TLS_PROXIES                 How many proxies that provide TLS stand in front (0)
  SMTP_URL, MAIL_FROM         For password reset mails: smtps://user:password@host
  STORAGE_LIMIT_GB            Media that one practice may store (50)
  DATABASE_URL                PostgreSQL in place of the embedded database
  S3_URL, S3_REGION,          An S3-compatible bucket in place of files
  S3_ACCESS_KEY, S3_SECRET_KEY
  SECRET                      Signs tokens; needed with S3_URL, otherwise made at first start
  SENTRY_DSN                  Crash reports from the browser app; EU region or self-hosted
  LOG_LEVEL                   silent, error, warn, info or debug (info)`;
