import { ApiError } from '../../errors.js';

export class JobPostClosedError extends ApiError {
  constructor() {
    super(409, 'job_post_closed', 'The job post is closed');
  }
}
