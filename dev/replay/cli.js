require('@babel/register');
require('./main').runReplay(process.argv.slice(2));
