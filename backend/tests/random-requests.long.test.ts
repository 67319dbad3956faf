import './random-requests.test';
