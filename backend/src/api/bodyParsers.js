import { RoadlarkError } from '@roadlark/protocol';
import express from 'express';

/** Express reads an oversized body to its end before it refuses it, so the declared length is checked first. */
function limitBodySize(createParser, { type, limit }) {
  const parseBody = createParser({ type, limit });
  const createLimitError = () => new RoadlarkError('LIMIT_EXCEEDED', `request body must have at most ${limit} bytes`);
  return (request, response, next) => {
    if (type(request) && request.get('Content-Length') > limit) throw createLimitError();
    parseBody(request, response, (error) => next(error?.type === 'entity.too.large' ? createLimitError() : error));
  };
}

export const createJsonParser = (limit) =>
  limitBodySize(express.json, { type: (request) => request.is('json'), limit });

/** Reads a body of any content type into a `Buffer`. */
export const createBinaryParser = (limit) => limitBodySize(express.raw, { type: () => true, limit });
