-- Unlike sum(bigint), this allocates no state per group and returns no numeric. An overflow raises an error.
CREATE AGGREGATE sum_bigint(bigint) (SFUNC = int8pl, STYPE = bigint);
