// Stands in for the style sheet: classes become styles only in Metro.
