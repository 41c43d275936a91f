module.exports = {
  dialect: 'sqlite',
  driver: 'expo',
  casing: 'snake_case',
  schema: './src/db/tables/*.js',
  out: './src/db/migrations',
};
