/**
 * Thrown where a question cannot be answered with a figure that is certainly right. `reason` selects the reply in
 * answers/refusalReply.js, and `details` are its parameters.
 */
export class Refusal extends Error {
  constructor(reason, details = {}) {
    super(`the question was refused for reason ${reason}`);
    this.name = 'Refusal';
    this.reason = reason;
    this.details = details;
  }
}
