-- The backend owns its database and has no other privilege.
\getenv password ROADLARK_DATABASE_PASSWORD
CREATE ROLE roadlark LOGIN PASSWORD :'password';
CREATE DATABASE roadlark OWNER roadlark ENCODING 'UTF8' TEMPLATE template0;
